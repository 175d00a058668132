import type { DomainContract } from '../api/contract'

export const deletionContract = {} satisfies DomainContract
