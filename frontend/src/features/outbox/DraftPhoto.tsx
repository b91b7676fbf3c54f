import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { Photo } from '../../components/Photo';
import { radius } from '../../components/tokens';
import { useServices } from '../../data/services';

/** A photo that is still on the device. */
export function DraftPhoto({ mediaId, width }: { mediaId: string | null; width: number }) {
  const { photoFiles } = useServices().device;
  const { data: uri } = useQuery({
    queryKey: ['photo-file', mediaId],
    queryFn: mediaId ? () => photoFiles.getUri(mediaId) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
  });
  if (!uri) return <Photo source={{ photoUrl: null }} width={width} />;
  return (
    <Image
      aria-hidden
      testID="draft-photo"
      source={uri}
      style={{ width, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radius.photo }}
    />
  );
}
