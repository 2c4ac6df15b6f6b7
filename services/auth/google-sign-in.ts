import { AuthRequest, exchangeCodeAsync, ResponseType, type AuthSessionResult } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Configuration } from '@/constants/configuration';

import type { RequestGoogleIdToken } from './auth-service';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const SCOPES = ['openid', 'email'];

/** Returns undefined where the platform has no client id, which hides the Google button. */
export function createGoogleSignIn(configuration: Configuration): RequestGoogleIdToken | undefined {
  const { googleIosClientId, googleWebClientId, applicationId, firebase } = configuration;
  if (Platform.OS === 'ios' && googleIosClientId) {
    return () => requestWithCode(googleIosClientId, `${applicationId}:/oauthredirect`);
  }
  if (Platform.OS === 'android' && googleWebClientId) {
    return () => requestWithNonce(googleWebClientId, `https://${firebase.authDomain}/oauthredirect`);
  }
  return undefined;
}

async function requestWithCode(clientId: string, redirectUri: string): Promise<string | null> {
  const request = new AuthRequest({ clientId, redirectUri, scopes: SCOPES, extraParams: { prompt: 'select_account' } });
  const code = readParameter(await request.promptAsync(GOOGLE_ENDPOINTS), 'code');
  if (code === null) {
    return null;
  }
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, GOOGLE_ENDPOINTS);
  if (!idToken) {
    throw new Error("Google's token response has no id_token");
  }
  return idToken;
}

/** Google refuses custom-scheme redirects on Android, so the token returns through an HTTPS App Link. */
async function requestWithNonce(clientId: string, redirectUri: string): Promise<string | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: SCOPES,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { prompt: 'select_account', nonce: randomUUID() },
  });
  return readParameter(await request.promptAsync(GOOGLE_ENDPOINTS), 'id_token');
}

/** Returns null when the learner closed the picker or declined. */
function readParameter(result: AuthSessionResult, name: string): string | null {
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw result.error ?? new Error(`Google sign-in failed with "${result.params.error}"`);
  }
  return result.type === 'success' ? (result.params[name] ?? null) : null;
}
