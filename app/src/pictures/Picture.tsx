import { memo } from 'react';
import { sizes } from '../ui/theme';
import { DrawingView } from './DrawingView';
import { getDrawing } from './registry';

interface PictureProps {
  /** A value of `PICTURE_NAMES`. Any other name draws the fallback. */
  name: string;
  size?: number;
}

export const Picture = memo(function Picture({ name, size = sizes.picture }: PictureProps) {
  return <DrawingView drawing={getDrawing(name)} size={size} />;
});
