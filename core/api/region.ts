export const FUNCTIONS_REGION = 'asia-northeast3'
