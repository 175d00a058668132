import { PRIVACY_NOTICE } from './privacy-notice'
import { TERMS_OF_SERVICE } from './terms-of-service'

/** The effective date of both documents. Registration stores it with the time of acceptance. */
export const LEGAL_VERSION = '2027-01-08'

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy'] as const
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number]

export const LEGAL_DOCUMENTS = { terms: TERMS_OF_SERVICE, privacy: PRIVACY_NOTICE }
