import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

/** Submits a form if it `isValid`, and otherwise reveals the errors beside its fields. */
export function useSubmission(isValid: boolean, sendForm: () => Promise<unknown>) {
  const [showsErrors, setShowsErrors] = useState(false);
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: sendForm });

  function submitForm() {
    setShowsErrors(!isValid);
    if (isValid && !isPending) mutate();
  }
  return { submitForm, showsErrors, isPending, isSuccess, error };
}
