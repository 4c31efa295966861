import type { LanguageTag, SourceSection } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { classifyRequestError } from '@/lib/firebase';
import { getErrorMessage, i18n } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { generateTranslation } from '../services/translationCommands';

type GenerationState = { status: 'running' } | { status: 'failed'; message: string };

export interface Generation {
  stateByLanguage: Partial<Record<LanguageTag, GenerationState>>;
  /** Each language runs, and fails, on its own. */
  generate: (language: LanguageTag) => void;
}

function getFailureMessage(error: unknown): string {
  return classifyRequestError(error).kind === 'refused'
    ? getErrorMessage(error)
    : i18n.t('translationUnavailable', { ns: 'errors' });
}

export function useGeneration(
  projectId: string,
  sections: readonly SourceSection[]
): Generation {
  const session = useSession();
  const [stateByLanguage, setStateByLanguage] = useState<Generation['stateByLanguage']>(
    {}
  );

  function setState(language: LanguageTag, state: GenerationState | undefined): void {
    setStateByLanguage((states) => ({ ...states, [language]: state }));
  }

  const { mutate } = useMutation({
    mutationFn: (language: LanguageTag) =>
      generateTranslation(session, { projectId, language }, sections),
    onMutate: (language) => setState(language, { status: 'running' }),
    onSuccess: (_result, language) => setState(language, undefined),
    onError: (error, language) =>
      setState(language, { status: 'failed', message: getFailureMessage(error) }),
  });
  return { stateByLanguage, generate: mutate };
}
