/* Makes the browser behave like the phone's text and controls. */
body {
	word-break: keep-all;
}

textarea {
	field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
	background-color: white !important;
}
