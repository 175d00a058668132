/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real Google services. */
export const DEV_PROJECT_ID = 'demo-wardroom'
