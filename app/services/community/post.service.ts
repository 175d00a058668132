import type { PostImage } from '@core/community/post'

import { type StagedUpload, uploadStagedFile } from '../media/upload.service'
import type { Session } from '../session/session'
import type { UnsentPost } from './unsent-posts'

export interface PostEdit extends UnsentPost {
	/** The post's published images that the edit keeps. They come before `uploads`. */
	keptImages: PostImage[]
}

export function uploadPostImages(
	session: Session,
	uploads: StagedUpload[],
	signal?: AbortSignal
): Promise<string[]> {
	return Promise.all(uploads.map(upload => uploadStagedFile(session, upload, { signal })))
}

export async function savePostEdit(
	session: Session,
	postId: string,
	{ title, body, keptImages, uploads }: PostEdit
): Promise<void> {
	const addedPaths = await uploadPostImages(session, uploads)
	const imagePaths = [...keptImages.map(image => image.path), ...addedPaths]
	await session.callApi('updatePost', { postId, title, body, imagePaths })
}
