import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useClient, useProfile } from '../../state/app-context';

/** Locks the device, first asking a member who has no PIN to choose one. */
export function useLockDevice() {
  const navigation = useNavigation();
  const { accounts } = useClient();
  const { hasPin } = useProfile();
  return useMutation({
    mutationFn: async () =>
      hasPin ? accounts.lockDevice() : navigation.navigate('LockWithNewPin'),
  });
}
