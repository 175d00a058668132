import type { PostImage } from '@core/community/post'

import { uploadBytes } from '../media/upload.service'
import type { Session } from '../session/session'
import { type PostUpload, readPostUpload } from './post-upload'
import type { UnsentPost } from './unsent-posts'

export interface PostEdit extends UnsentPost {
	/** The post's published images that the edit keeps. They come before `uploads`. */
	keptImages: PostImage[]
}

export async function uploadPostImages(
	session: Session,
	uploads: PostUpload[],
	signal?: AbortSignal
): Promise<string[]> {
	const attempts = uploads.map(async upload => {
		const bytes = await readPostUpload(session, upload)
		return uploadBytes(session, 'post', { uploadId: upload.uploadId, bytes }, { signal })
	})
	// An attempt that outlived a failed one would delete the file of the caller's retry.
	await Promise.allSettled(attempts)
	return Promise.all(attempts)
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
