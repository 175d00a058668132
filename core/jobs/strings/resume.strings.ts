import { defineStrings } from '../../i18n/define-strings'

export const resumeStrings = defineStrings({
	en: {
		resume: {
			title: 'My resume',
			privacy:
				'Your resume is private. A recruiter sees only the copy that you send with an application.',
			entryRequired: 'Add at least one entry below.',
			contactHint: 'Use an address that your employer cannot read.',
			introduction: 'Introduction',
			introductionPlaceholder: 'Your strengths, and the post that you are looking for',
			present: 'Present',
			undated: 'Add dates',
			preview: 'Preview',
			saved: 'Resume saved',
			entryLimit: 'A resume holds up to {{limit}} entries.',
			from: 'From',
			issued: 'Issued',
			to: 'To',
			toHint: 'Leave empty if you are still there.',
			note: 'Details',
			removeEntry: 'Remove this entry?'
		},
		entryTypes: {
			experience: {
				title: 'Experience',
				add: 'Add experience',
				org: 'Hospital or organisation',
				example: 'Attending surgeon, trauma centre'
			},
			training: {
				title: 'Training',
				add: 'Add training',
				org: 'Training hospital',
				example: 'Internship, residency or fellowship'
			},
			education: {
				title: 'Education',
				add: 'Add education',
				org: 'School',
				example: 'Doctor of Medicine'
			},
			licence: {
				title: 'Licences',
				add: 'Add a licence',
				org: 'Issued by',
				example: 'Board certification in surgery'
			}
		},
		starterResume: {
			licenceIssuer: 'Ministry of Health and Welfare',
			licenceNumber: 'Medical licence no.'
		},
		preview: {
			title: 'Resume preview',
			edit: 'Edit resume',
			complete: 'Complete your resume',
			starter:
				'We started this resume from your profile. Add your training and experience before you send it.',
			ownHospitalTitle: 'This looks like your own hospital',
			ownHospitalMessage:
				'The recruiter at {{hospitalName}} will see your name and that you applied.',
			consent:
				'I agree to send my name, contact details and this resume to {{hospitalName}} for this posting.',
			submit: 'Send application',
			submitted: 'Application sent'
		}
	},
	ko: {
		resume: {
			title: '내 이력서',
			privacy: '이력서는 나만 볼 수 있어요. 채용 담당자에게는 지원할 때 보낸 사본만 보여요.',
			entryRequired: '아래에서 항목을 하나 이상 추가해 주세요.',
			contactHint: '직장에서 볼 수 없는 개인 주소를 권해요.',
			introduction: '자기소개',
			introductionPlaceholder: '강점과 희망하는 근무 조건을 적어 주세요',
			present: '현재',
			undated: '날짜 입력',
			preview: '미리보기',
			saved: '이력서를 저장했어요',
			entryLimit: '항목은 {{limit}}개까지 넣을 수 있어요.',
			from: '시작',
			issued: '취득',
			to: '종료',
			toHint: '지금도 다니고 있다면 비워 두세요.',
			note: '내용',
			removeEntry: '이 항목을 삭제할까요?'
		},
		entryTypes: {
			experience: {
				title: '경력',
				add: '경력 추가',
				org: '병원·기관',
				example: '권역외상센터 전문의'
			},
			training: {
				title: '수련',
				add: '수련 추가',
				org: '수련 병원',
				example: '인턴, 레지던트, 전임의'
			},
			education: { title: '학력', add: '학력 추가', org: '학교', example: '의학과 학사' },
			licence: {
				title: '면허·자격',
				add: '면허·자격 추가',
				org: '발급 기관',
				example: '외과 전문의'
			}
		},
		starterResume: { licenceIssuer: '보건복지부', licenceNumber: '의사 면허번호' },
		preview: {
			title: '이력서 미리보기',
			edit: '이력서 수정',
			complete: '이력서 채우기',
			starter: '프로필로 이력서 초안을 만들었어요. 보내기 전에 수련과 경력을 채워 보세요.',
			ownHospitalTitle: '지금 근무하는 병원인 것 같아요',
			ownHospitalMessage: '{{hospitalName}} 채용 담당자가 내 이름과 지원 사실을 보게 돼요.',
			consent:
				'이 공고의 채용을 위해 {{hospitalName}}에 이름, 연락처, 이력서를 제공하는 데 동의해요.',
			submit: '지원서 보내기',
			submitted: '지원서를 보냈어요'
		}
	}
})
