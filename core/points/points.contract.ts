import type { DomainContract } from '../api/contract'

export const pointsContract = {} satisfies DomainContract
