import type { DomainContract } from '../api/contract'

export const membersContract = {} satisfies DomainContract
