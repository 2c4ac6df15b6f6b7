import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  isSignInWithEmailLink,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
  type ActionCodeSettings,
  type Auth,
  type User,
  type UserCredential,
} from 'firebase/auth';

import type { AuthService, AuthUser, Credentials } from './auth-service';

export function createFirebaseAuth(auth: Auth, linkSettings: ActionCodeSettings): AuthService {
  return {
    getUser: async () => {
      await auth.authStateReady();
      return auth.currentUser && toAuthUser(auth.currentUser);
    },
    subscribe: (listener) => onAuthStateChanged(auth, listener),
    signIn: async (credentials) => toAuthUser((await authenticate(auth, credentials)).user),
    signOut: () => signOut(auth),
    sendSignInLink: (email) => sendSignInLinkToEmail(auth, email, linkSettings),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
    isSignInLink: (url) => isSignInWithEmailLink(auth, url),
  };
}

function authenticate(auth: Auth, credentials: Credentials): Promise<UserCredential> {
  switch (credentials.method) {
    case 'password':
      return signInWithEmailAndPassword(auth, credentials.email, credentials.password);
    case 'new-password':
      return createAccount(auth, credentials.email, credentials.password);
    case 'link':
      return signInWithEmailLink(auth, credentials.email, credentials.link);
    case 'google':
      return signInWithCredential(auth, GoogleAuthProvider.credential(credentials.idToken));
  }
}

async function createAccount(auth: Auth, email: string, password: string): Promise<UserCredential> {
  const credential = await createUserWithEmailAndPassword(auth, email, password);
  // A later Google sign-in with the same address removes the password of an unverified account.
  sendEmailVerification(credential.user).catch((error) => console.warn('Sending the verification email failed', error));
  return credential;
}

function toAuthUser({ uid, email }: User): AuthUser {
  return { uid, email };
}
