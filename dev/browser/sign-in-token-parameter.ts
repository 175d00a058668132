/** The query parameter through which a browser test passes a Firebase custom token. */
export const SIGN_IN_TOKEN_PARAMETER = 'signInToken'
