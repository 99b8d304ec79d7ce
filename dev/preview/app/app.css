@font-face {
  font-family: PretendardJP-Regular;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-Regular.woff2');
}

@font-face {
  font-family: PretendardJP-Medium;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-Medium.woff2');
}

@font-face {
  font-family: PretendardJP-Bold;
  src: url('pretendard-jp/dist/web/static/woff2/PretendardJP-Bold.woff2');
}

#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* The soft halo of the location dot must not swallow taps on the ground. */
.pin-here {
  pointer-events: none !important;
}

/* As on a phone, a covered screen keeps its size. At zero, a list under it
   would find room for every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
