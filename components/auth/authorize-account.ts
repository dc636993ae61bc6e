import { createSignInAttempt } from '@/lib/api/auth';
import { ApiError } from '@/lib/api/client';
import { getServices } from '@/lib/services/registry';
import type { SignInGrant } from '@/lib/stores/session-store';

export type AuthorizationOutcome =
  'granted' | 'cancelled' | 'refused' | 'accountInUse' | 'unreachable' | 'failed';

function classifyError(error: unknown): AuthorizationOutcome {
  if (!(error instanceof ApiError)) {
    getServices().crashReports.recordError(error);
    return 'failed';
  }
  if (error.code === 'mail_scope_missing') return 'refused';
  if (error.code === 'account_in_use') return 'accountInUse';
  return error.status === null ? 'unreachable' : 'failed';
}

/** Asks for Google's consent and passes the resulting grant to `redeemGrant`. Never rejects. */
export async function authorizeAccount(
  redeemGrant: (grant: SignInGrant) => Promise<unknown>,
  loginHint?: string,
): Promise<AuthorizationOutcome> {
  try {
    const result = await getServices().signInPrompt.requestConsent(({ state, codeChallenge }) =>
      createSignInAttempt({ state, code_challenge: codeChallenge, login_hint: loginHint }),
    );
    if (result.type !== 'granted') return result.type;
    await redeemGrant({
      code: result.code,
      state: result.state,
      code_verifier: result.codeVerifier,
    });
    return 'granted';
  } catch (error) {
    return classifyError(error);
  }
}
