import type { DomainContract } from '../api/contract'

export const surveysContract = {} satisfies DomainContract
