import { useState } from 'react';
import { useSelector } from 'react-redux';

import { parseTarget } from '../domain/targetScales';
import { selectSettings } from '../store/settings/slice';

/**
 * The state of Route options. `targetText` is the typed target, or null if none is typed, and
 * `request` includes it unless it has a `targetError`.
 */
export function useRequestDraft(initialRequest) {
  const settings = useSelector(selectSettings);
  const [baseRequest, setBaseRequest] = useState(initialRequest);
  const [targetText, setTargetText] = useState(null);
  const { request, error } =
    targetText === null
      ? { request: baseRequest, error: null }
      : parseTarget(baseRequest, settings, targetText);

  return {
    request,
    targetText,
    targetError: error,
    setTargetText,
    setOptions: setBaseRequest,
    /** Takes a request whose target replaces the typed one. */
    setTarget(nextRequest) {
      setBaseRequest(nextRequest);
      setTargetText(null);
    },
  };
}
