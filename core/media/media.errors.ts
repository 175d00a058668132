import { defineStrings } from '../i18n/define-strings'

export const mediaErrors = defineStrings({
	en: {
		'upload-missing': 'The photo did not finish uploading. Please try again.',
		'upload-refused': 'We could not upload the photo. Please try again.',
		'image-too-large': 'This photo is too large. The limit is {{maxMegabytes}} MB.',
		'image-unreadable': 'We could not open this photo. Choose another one.',
		'image-edit-failed': 'We could not apply your changes. Please try again.',
		'staged-file-missing': 'The photo is no longer on this phone. Add it again.',
		'camera-unavailable': 'We could not open the camera. Choose a photo instead.'
	},
	ko: {
		'upload-missing': '사진 업로드가 끝나지 않았어요. 다시 시도해 주세요.',
		'upload-refused': '사진을 올리지 못했어요. 다시 시도해 주세요.',
		'image-too-large': '사진이 너무 커요. 최대 {{maxMegabytes}}MB까지 올릴 수 있어요.',
		'image-unreadable': '사진을 열지 못했어요. 다른 사진을 선택해 주세요.',
		'image-edit-failed': '편집한 내용을 적용하지 못했어요. 다시 시도해 주세요.',
		'staged-file-missing': '이 휴대폰에 사진이 남아 있지 않아요. 다시 첨부해 주세요.',
		'camera-unavailable': '카메라를 열지 못했어요. 앨범에서 사진을 선택해 주세요.'
	}
})
