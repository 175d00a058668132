import type { DomainContract } from '../api/contract'

export const jobsContract = {} satisfies DomainContract
