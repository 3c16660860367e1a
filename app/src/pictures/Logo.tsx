import { DrawingView } from './DrawingView';
import { LOGO_DRAWING } from './logo-drawing';

export function Logo({ size }: { size: number }) {
  return <DrawingView drawing={LOGO_DRAWING} size={size} />;
}
