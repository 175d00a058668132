import { useMutation, useQueryClient } from '@tanstack/react-query'

import { updatePagedItems } from '@core/hooks/usePagedQuery'

import { type PostingListing, setPostingSaved } from '@/services/jobs/posting.service'

import { useSession } from '../useSession'
import { useToast } from '../useToast'
import { POSTING_LISTS_KEY, getPostingKey } from './usePostingQueries'

/** The bookmark changes at once on every screen, and changes back if the write fails. */
export function useToggleSavedPosting(): (posting: PostingListing) => void {
	const session = useSession()
	const queryClient = useQueryClient()
	const { showError } = useToast()

	function setCachedBookmark(postingId: string, isSaved: boolean): void {
		updatePagedItems<PostingListing>(queryClient, POSTING_LISTS_KEY, postings =>
			postings.map(posting => (posting.id === postingId ? { ...posting, isSaved } : posting))
		)
		queryClient.setQueryData<PostingListing | null>(
			getPostingKey(postingId),
			posting => posting && { ...posting, isSaved }
		)
	}

	const { mutate } = useMutation({
		mutationFn: ({ id, isSaved }: PostingListing) => setPostingSaved(session, id, !isSaved),
		onMutate: ({ id, isSaved }) => setCachedBookmark(id, !isSaved),
		onError(error, { id, isSaved }) {
			setCachedBookmark(id, isSaved)
			showError(error)
		},
		onSuccess: () =>
			queryClient.invalidateQueries({
				queryKey: [...POSTING_LISTS_KEY, { isSavedOnly: true }]
			})
	})
	return mutate
}
