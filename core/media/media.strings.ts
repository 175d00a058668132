import { defineStrings } from '../i18n/define-strings'

export const mediaStrings = defineStrings({
	en: {
		photo: 'Photo',
		picker: { title: 'Add a photo', camera: 'Take a photo', library: 'Choose from library' },
		permission: {
			camera: {
				title: 'Camera access is off',
				message:
					'Wardroom needs the camera to take this photo. It is not saved to your camera roll. You can allow access in Settings.'
			},
			library: {
				title: 'Photo access is off',
				message:
					'Wardroom needs your photo library to attach a photo, and reads only the one you choose. You can allow access in Settings.'
			}
		},
		editor: {
			title: 'Edit photo',
			canvas: 'Photo being edited',
			tools: 'Tools',
			crop: 'Crop',
			cover: 'Cover',
			rotate: 'Rotate',
			undo: 'Undo',
			coveredAreas: 'Covered areas: {{total}}',
			area: '{{width}}% wide and {{height}}% high, {{x}}% from the left and {{y}}% from the top',
			actions: {
				addBox: 'Cover a new area',
				moveUp: 'Move up',
				moveDown: 'Move down',
				moveLeft: 'Move left',
				moveRight: 'Move right',
				increaseWidth: 'Make wider',
				decreaseWidth: 'Make narrower',
				increaseHeight: 'Make taller',
				decreaseHeight: 'Make shorter',
				increaseSize: 'Make larger',
				decreaseSize: 'Make smaller'
			},
			cropHint: 'Drag the corners to crop.',
			coverHint: 'Drag across anything that should be hidden.',
			coverPatient: 'Cover names, chart numbers and faces that could identify a patient.',
			coverResidentNumber:
				'Cover your resident registration number. Keep your name and your licence or student number readable.'
		},
		preview: {
			title: 'Check the photo',
			image: 'Edited photo',
			notice: 'Only what you see here leaves your phone. Location and camera details are removed.',
			confirm: 'Use photo'
		},
		viewer: {
			position: '{{number}} of {{total}}',
			previous: 'Previous photo',
			next: 'Next photo'
		},
		loadFailed: 'Photo could not be loaded'
	},
	ko: {
		photo: '사진',
		picker: { title: '사진 첨부', camera: '사진 촬영', library: '앨범에서 선택' },
		permission: {
			camera: {
				title: '카메라 권한이 꺼져 있어요',
				message:
					'사진을 촬영하려면 카메라 권한이 필요해요. 촬영한 사진은 앨범에 저장되지 않아요. 설정에서 권한을 허용해 주세요.'
			},
			library: {
				title: '사진 권한이 꺼져 있어요',
				message:
					'사진을 첨부하려면 사진 권한이 필요해요. 워드룸은 선택한 사진만 읽어요. 설정에서 권한을 허용해 주세요.'
			}
		},
		editor: {
			title: '사진 편집',
			canvas: '편집 중인 사진',
			tools: '도구',
			crop: '자르기',
			cover: '가리기',
			rotate: '회전',
			undo: '실행 취소',
			coveredAreas: '가린 영역 {{total}}곳',
			area: '너비 {{width}}%, 높이 {{height}}%, 왼쪽에서 {{x}}%, 위에서 {{y}}%',
			actions: {
				addBox: '가릴 영역 추가',
				moveUp: '위로 이동',
				moveDown: '아래로 이동',
				moveLeft: '왼쪽으로 이동',
				moveRight: '오른쪽으로 이동',
				increaseWidth: '너비 늘리기',
				decreaseWidth: '너비 줄이기',
				increaseHeight: '높이 늘리기',
				decreaseHeight: '높이 줄이기',
				increaseSize: '크게',
				decreaseSize: '작게'
			},
			cropHint: '모서리를 끌어서 잘라 주세요.',
			coverHint: '가릴 부분을 손가락으로 끌어 주세요.',
			coverPatient: '환자를 알아볼 수 있는 이름, 등록번호, 얼굴을 가려 주세요.',
			coverResidentNumber:
				'주민등록번호를 가려 주세요. 이름과 면허번호 또는 학번은 보여야 해요.'
		},
		preview: {
			title: '사진 확인',
			image: '편집한 사진',
			notice: '지금 보이는 모습 그대로만 전송돼요. 위치와 카메라 정보는 지워져요.',
			confirm: '사진 사용'
		},
		viewer: { position: '{{number}} / {{total}}', previous: '이전 사진', next: '다음 사진' },
		loadFailed: '사진을 불러오지 못했어요'
	}
})
