export const SHARE_TARGETS = ['dish', 'review', 'list', 'profile'] as const;
export type ShareTarget = (typeof SHARE_TARGETS)[number];

/** The path of both the share page and the app's deep link. */
export function getSharePath(target: ShareTarget, id: string): string {
  return `/s/${target}/${id}`;
}
