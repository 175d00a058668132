import type { DomainContract } from '../api/contract'

export const communityContract = {} satisfies DomainContract
