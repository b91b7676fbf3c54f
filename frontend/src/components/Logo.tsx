import { Image } from 'expo-image';
import markImage from '../../assets/mark.png';
import { Row } from './Layout';
import { Text } from './Text';

export function Logo({ isLarge }: { isLarge?: boolean }) {
  const markSize = isLarge ? 58 : 34;
  return (
    <Row gap={isLarge ? 'md' : 'sm'}>
      <Image aria-hidden source={markImage} style={{ width: markSize, height: markSize }} />
      <Text role="heading" variant={isLarge ? 'logo' : 'title'} allowFontScaling={false}>
        Platazo
      </Text>
    </Row>
  );
}
