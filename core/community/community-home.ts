import type { Specialty } from '../reference/specialties'
import type { Club } from './club'
import type { PostSummary } from './post'

export interface FieldBoardActivity {
	specialty: Specialty
	/** The visible posts since midnight in Seoul. It is the same for every caller. */
	todayPostCount: number
}

export interface CommunityHome {
	/** The top post of the anonymous board. */
	hotPost: PostSummary | null
	/** The first few field boards, with the caller's own first. */
	fieldBoards: FieldBoardActivity[]
	myClubs: Club[]
	hasMoreClubs: boolean
	/** The largest clubs that the caller can join. */
	suggestedClubs: Club[]
}
