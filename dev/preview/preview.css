/* Holds the app at a phone's width. The transform makes modals position against the body. */
html {
  background: #d1d5db;
}

body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

#root {
  overflow: hidden;
}

/* The navigator hides a covered screen with display: none, where FlashList mounts every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Text shrinks below its longest word, as on a phone. */
[dir='auto'] {
  min-width: 0;
}

/* expo-camera mirrors a webcam's preview. A phone's back camera is not mirrored. */
video {
  transform: none !important;
}

/* Fields draw their own focus border, as on a phone. */
input,
textarea {
  outline: none;
}

.system-dialog {
  width: 264px;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 24px;
  color: #111827;
  font:
    16px/22px Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 20px;
  line-height: 26px;
}

.system-dialog p {
  color: #4b5563;
  white-space: pre-line;
}

.system-dialog form {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
}

.system-dialog button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: #b91c1c;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
