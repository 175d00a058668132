import type { DomainContract } from '../api/contract'

export const messagingContract = {} satisfies DomainContract
