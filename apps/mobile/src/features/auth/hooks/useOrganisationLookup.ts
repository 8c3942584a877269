import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { translateError } from '@/i18n';
import { useAppServices } from '@/shared/hooks';
import type { ResolvedOrganisation } from '@/shared/services/session/organisationDirectory';

export interface OrganisationLookup {
  input: string;
  setInput: (input: string) => void;
  organisation: ResolvedOrganisation | undefined;
  error: string | undefined;
  isResolving: boolean;
  /** While true, no credentials may be sent: the user has not seen which server would get them. */
  isUnresolved: boolean;
  resolve: () => void;
  /** Returns an action that calls `submit` only when the input is empty or already resolved. */
  guardSubmit: (submit: () => void) => () => void;
}

/** Resolves on request only, since a half-typed domain would go to the default server as a code. */
export function useOrganisationLookup(initialInput: string): OrganisationLookup {
  const { auth } = useAppServices();
  const [input, setInput] = useState(initialInput);
  const [requestedInput, setRequestedInput] = useState(initialInput.trim());
  const query = useQuery({
    queryKey: ['organisation', requestedInput],
    queryFn: () => auth.resolveOrganisation(requestedInput),
    enabled: requestedInput !== '',
    retry: false,
    staleTime: Infinity,
  });

  const isCurrent = input.trim() === requestedInput;
  const organisation = isCurrent ? query.data : undefined;
  const isUnresolved = input.trim() !== '' && organisation === undefined;

  function resolve(): void {
    if (isCurrent && query.isError) void query.refetch();
    setRequestedInput(input.trim());
  }

  return {
    input,
    setInput,
    organisation,
    error: isCurrent && query.error ? translateError(query.error) : undefined,
    isResolving: isCurrent && query.isFetching,
    isUnresolved,
    resolve,
    guardSubmit: (submit) => () => {
      if (!isUnresolved) return submit();
      Keyboard.dismiss();
      resolve();
    },
  };
}
