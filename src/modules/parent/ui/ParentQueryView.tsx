import cardFileBox from '@iconify-icons/fluent-emoji-flat/card-file-box';
import type { ComponentProps, ReactElement } from 'react';

import { IllustrationTile } from '@/components/Illustration';
import { QueryView } from '@/components/QueryView';

export const STATE_PICTURE_SIZE = 104;

/** `QueryView` with an illustration in its error state, since the parent area has no mascot. */
export function ParentQueryView<Data>(props: ComponentProps<typeof QueryView<Data>>): ReactElement {
  const picture = <IllustrationTile source={cardFileBox} tint="amber" size={STATE_PICTURE_SIZE} />;
  return <QueryView errorPicture={picture} {...props} />;
}
