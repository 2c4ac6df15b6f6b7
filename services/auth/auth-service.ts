export type AuthUser = { uid: string; email: string | null };

export type Credentials =
  | { method: 'password' | 'new-password'; email: string; password: string }
  | { method: 'link'; email: string; link: string }
  | { method: 'google'; idToken: string };

/** A rejection carries the Firebase error `code`, such as `auth/invalid-credential`. */
export type AuthService = {
  /** Resolves once the stored session has been restored. */
  getUser: () => Promise<AuthUser | null>;
  /** Calls `listener` once the stored session has been restored, and whenever the user changes. */
  subscribe: (listener: () => void) => () => void;
  signIn: (credentials: Credentials) => Promise<AuthUser>;
  signOut: () => Promise<void>;
  sendSignInLink: (email: string) => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  isSignInLink: (url: string) => boolean;
};

/** Shows Google's account picker. Resolves to the chosen account's ID token, or to null when the learner cancels. */
export type RequestGoogleIdToken = () => Promise<string | null>;

/** Calls `listener` with the link that launched the app, and with each one that opens it later. */
export type SubscribeToLinks = (listener: (url: string) => void) => () => void;
