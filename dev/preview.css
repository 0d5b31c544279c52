@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  background: theme('colors.background');
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
/* A hidden screen keeps its layout, as on a phone. A list whose rows measure 0 mounts all of them. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

dialog {
  width: 300px;
  margin: auto;
  padding: 20px 20px 8px;
  border-radius: 20px;
  font: 15px/1.4 PlusJakartaSans-Regular;
}
dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
dialog h2 {
  margin-bottom: 8px;
  font: 17px PlusJakartaSans-Bold;
}
dialog input {
  width: 100%;
  padding: 12px 0;
}
dialog footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  column-gap: 20px;
  margin-top: 8px;
}
dialog footer button {
  min-height: 48px;
  font-family: PlusJakartaSans-Bold;
  color: theme('colors.primary');
}

#notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
  max-width: 420px;
  margin: auto;
}
#notifications button {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 14px;
  border-radius: 22px;
  background: theme('colors.surface');
  box-shadow: 0 8px 32px rgb(0 0 0 / 24%);
  color: theme('colors.ink');
  font: 13px/1.4 PlusJakartaSans-Regular;
  text-align: left;
}
#notifications strong {
  display: block;
  font: 15px/1.4 PlusJakartaSans-Bold;
}
