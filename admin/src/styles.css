@tailwind base;
@tailwind components;
@tailwind utilities;

@font-face {
	font-family: Pretendard;
	font-weight: 400;
	font-display: swap;
	src: url('../../app/assets/fonts/Pretendard-Regular.otf');
}

@font-face {
	font-family: Pretendard;
	font-weight: 600;
	font-display: swap;
	src: url('../../app/assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
	font-family: Pretendard;
	font-weight: 700;
	font-display: swap;
	src: url('../../app/assets/fonts/Pretendard-Bold.otf');
}

@layer base {
	* {
		@apply border-border;
	}

	body {
		@apply break-words break-keep bg-background text-body text-foreground antialiased;
	}

	:focus-visible {
		@apply outline outline-2 outline-offset-2 outline-primary-text;
	}
}
