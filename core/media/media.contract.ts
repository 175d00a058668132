import type { DomainContract } from '../api/contract'

export const mediaContract = {} satisfies DomainContract
