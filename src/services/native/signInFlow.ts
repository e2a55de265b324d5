/** Shows a provider's own sign-in. Resolves to null when the person cancels. */
export type SignInFlow = () => Promise<{idToken?: string | null; nonce?: string} | null>;
