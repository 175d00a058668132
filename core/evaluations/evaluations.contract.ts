import type { DomainContract } from '../api/contract'

export const evaluationsContract = {} satisfies DomainContract
