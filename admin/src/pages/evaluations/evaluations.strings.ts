import { defineStrings } from '@core/i18n/define-strings'

export const consoleEvaluationsStrings = defineStrings({
	en: {
		description:
			'A row with fewer than {{minCount}} respondents stays unpublished and is left out of averages.',
		add: 'Add evaluation',
		edit: 'Edit evaluation',
		editRow: 'Edit {{hospitalName}}, {{specialty}}',
		saved: 'Evaluation saved',
		deleted: 'Evaluation deleted',
		deleteTitle: 'Delete this evaluation?',
		deleteMessage: 'It disappears from the app and from the specialty average.',
		allSpecialties: 'All specialties',
		published: 'Published',
		unpublished: 'Unpublished',
		respondentHint: 'Published from {{minCount}}',
		emptyMessage: "Import the association's yearly file, or add a row by hand.",
		columns: {
			year: 'Year',
			hospitalName: 'Hospital',
			specialty: 'Specialty',
			hours: 'Working hours',
			education: 'Education',
			welfare: 'Welfare',
			safety: 'Safety',
			respondentCount: 'Respondents',
			summary: 'Comment summary'
		},
		import: {
			open: 'Import file',
			title: 'Import evaluations',
			description:
				'One row for each year, hospital and specialty, with scores from 0 to 5. Rows that already exist are updated.',
			chooseFile: 'Choose a file or drop it here',
			fileHint: '.xlsx or CSV, up to {{total, number}} rows',
			encoding: 'CSV encoding',
			encodings: { 'utf-8': 'UTF-8', 'euc-kr': 'Korean Windows (CP949)' },
			downloadTemplate: 'Download template',
			templateName: 'evaluation-template',
			readFailed: 'The file could not be read. Choose it again.',
			preview: 'Preview',
			ready_one: '{{count, number}} row is ready to import.',
			ready_other: '{{count, number}} rows are ready to import.',
			unpublishedCount_one:
				'{{count, number}} row has fewer than {{minCount}} respondents and will stay unpublished.',
			unpublishedCount_other:
				'{{count, number}} rows have fewer than {{minCount}} respondents and will stay unpublished.',
			issues: 'Problems in the file',
			issueCount_one:
				'Nothing was imported. Fix {{count, number}} problem and choose the file again.',
			issueCount_other:
				'Nothing was imported. Fix {{count, number}} problems and choose the file again.',
			row: 'Row',
			column: 'Column',
			value: 'Value',
			problem: 'Problem',
			truncated: 'Showing the first {{total}}.',
			submit: 'Import',
			progress: '{{savedCount, number}} of {{total, number}} rows saved',
			finished:
				'Import finished: {{createdCount, number}} added, {{updatedCount, number}} updated'
		},
		issues: {
			fileTooLarge: 'The file is larger than {{limit}} MB. Split it and import each part.',
			tooManyRows:
				'The file has more than {{limit, number}} rows. Split it and import each part.',
			unsupportedFormat: 'This file type cannot be imported. Save it as .xlsx or CSV.',
			unreadableWorkbook:
				'This workbook is damaged or has a password. Save it again as .xlsx without one.',
			notUtf8:
				'This file is not UTF-8 text. Choose Korean Windows as the encoding, or save it as "CSV UTF-8".',
			notKoreanWindows:
				'This file is not Korean Windows text. Choose UTF-8 as the encoding, or save it as "CSV UTF-8".',
			noHeader:
				"No header row was found. Use the template's column names, and check the encoding.",
			noRows: 'The file has no rows below its header.',
			missingColumn: 'Missing from the header.',
			repeatedColumn: 'The header has this column twice. Remove one.',
			unclosedQuote: 'A quotation mark is not closed.',
			extraCells:
				'More cells than the header. Put quotation marks around values that contain a comma.',
			conflictingRow:
				'Row {{otherRow}} has other values for the same year, hospital and specialty.',
			required: 'A value is required. A merged cell fills only its first row.',
			unknownSpecialty: 'Not the name of a specialty.',
			notNumber: 'Enter a number, such as 3.8.',
			notInteger: 'Enter a whole number without separators.',
			belowMinimum: 'The minimum is {{limit}}.',
			aboveMaximum: 'The maximum is {{limit}}.',
			tooLong: 'Use at most {{limit, number}} characters.'
		}
	},
	ko: {
		description: '응답자가 {{minCount}}명 미만인 평가는 공개되지 않고 평균에서도 빠져요.',
		add: '평가 추가',
		edit: '평가 수정',
		editRow: '{{hospitalName}} {{specialty}} 수정',
		saved: '평가를 저장했어요',
		deleted: '평가를 삭제했어요',
		deleteTitle: '이 평가를 삭제할까요?',
		deleteMessage: '앱에서 사라지고 과 평균에서도 빠져요.',
		allSpecialties: '모든 전문과목',
		published: '공개',
		unpublished: '비공개',
		respondentHint: '{{minCount}}명부터 공개돼요',
		emptyMessage: '협의회의 연간 평가 파일을 가져오거나 직접 추가해 주세요.',
		columns: {
			year: '연도',
			hospitalName: '병원명',
			specialty: '전문과목',
			hours: '근무 시간',
			education: '교육',
			welfare: '복지',
			safety: '안전',
			respondentCount: '응답자 수',
			summary: '의견 요약'
		},
		import: {
			open: '파일 가져오기',
			title: '평가 파일 가져오기',
			description:
				'연도, 병원, 전문과목마다 한 행씩 0~5점으로 적어 주세요. 이미 있는 평가는 새 내용으로 바뀌어요.',
			chooseFile: '파일을 선택하거나 끌어다 놓으세요',
			fileHint: '.xlsx 또는 CSV, 최대 {{total, number}}행',
			encoding: 'CSV 인코딩',
			encodings: { 'utf-8': 'UTF-8', 'euc-kr': '한국어 Windows (CP949)' },
			downloadTemplate: '양식 내려받기',
			templateName: '수련병원 평가 양식',
			readFailed: '파일을 읽지 못했어요. 다시 선택해 주세요.',
			preview: '미리보기',
			ready_one: '{{count, number}}행을 가져올 수 있어요.',
			ready_other: '{{count, number}}행을 가져올 수 있어요.',
			unpublishedCount_one:
				'{{count, number}}개 행은 응답자가 {{minCount}}명 미만이라 공개되지 않아요.',
			unpublishedCount_other:
				'{{count, number}}개 행은 응답자가 {{minCount}}명 미만이라 공개되지 않아요.',
			issues: '파일 오류',
			issueCount_one:
				'아무것도 가져오지 않았어요. 오류 {{count, number}}건을 고친 뒤 파일을 다시 선택해 주세요.',
			issueCount_other:
				'아무것도 가져오지 않았어요. 오류 {{count, number}}건을 고친 뒤 파일을 다시 선택해 주세요.',
			row: '행',
			column: '열',
			value: '값',
			problem: '오류',
			truncated: '처음 {{total}}개만 표시해요.',
			submit: '가져오기',
			progress: '{{total, number}}행 중 {{savedCount, number}}행 저장됨',
			finished:
				'가져오기 완료: {{createdCount, number}}건 추가, {{updatedCount, number}}건 갱신'
		},
		issues: {
			fileTooLarge: '파일이 {{limit}}MB보다 커요. 나누어서 가져와 주세요.',
			tooManyRows: '파일이 {{limit, number}}행을 넘어요. 나누어서 가져와 주세요.',
			unsupportedFormat: '가져올 수 없는 형식이에요. .xlsx나 CSV로 저장해 주세요.',
			unreadableWorkbook:
				'파일이 손상됐거나 암호가 걸려 있어요. 암호 없이 .xlsx로 다시 저장해 주세요.',
			notUtf8:
				'UTF-8 파일이 아니에요. 인코딩을 한국어 Windows로 바꾸거나 "CSV UTF-8"로 저장해 주세요.',
			notKoreanWindows:
				'한국어 Windows 인코딩 파일이 아니에요. 인코딩을 UTF-8로 바꾸거나 "CSV UTF-8"로 저장해 주세요.',
			noHeader: '머리글 행을 찾지 못했어요. 양식의 열 이름을 쓰고 인코딩을 확인해 주세요.',
			noRows: '머리글 아래에 데이터가 없어요.',
			missingColumn: '머리글에 이 열이 없어요.',
			repeatedColumn: '머리글에 같은 열이 두 번 있어요. 하나를 지워 주세요.',
			unclosedQuote: '큰따옴표가 닫히지 않았어요.',
			extraCells: '머리글보다 칸이 많아요. 쉼표가 든 값은 큰따옴표로 묶어 주세요.',
			conflictingRow: '연도, 병원, 전문과목이 같은 {{otherRow}}행과 값이 달라요.',
			required: '값을 입력해 주세요. 병합한 셀은 첫 행에만 값이 들어가요.',
			unknownSpecialty: '전문과목 이름이 아니에요.',
			notNumber: '3.8처럼 숫자로 입력해 주세요.',
			notInteger: '구분 기호 없이 정수로 입력해 주세요.',
			belowMinimum: '{{limit}} 이상이어야 해요.',
			aboveMaximum: '{{limit}} 이하여야 해요.',
			tooLong: '{{limit, number}}자 이내로 입력해 주세요.'
		}
	}
})
