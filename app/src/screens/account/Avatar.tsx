import { Picture } from '../../pictures/Picture';
import { useView } from '../../state/app-context';

const AVATAR_PICTURES = [
  'octopus',
  'turtle',
  'crab',
  'dolphin',
  'parrotfish',
  'dhow',
  'lobster',
  'ray',
  'urchin',
  'squid',
  'shark',
  'gastropod',
] as const;

/** A picture by which a member who cannot read finds their own name on a shared phone. */
export function Avatar({ profileId }: { profileId: string }) {
  const profileIndex = useView('profiles').findIndex((profile) => profile.id === profileId);
  return <Picture name={AVATAR_PICTURES[profileIndex % AVATAR_PICTURES.length] ?? 'fish'} />;
}
