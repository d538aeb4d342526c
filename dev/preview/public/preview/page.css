html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws neither scroll bars that take up width nor a focus ring on text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text, and icons ignore the system font size. */
textarea {
  field-sizing: content;
}

[style*='font-family: Ionicons'] {
  text-size-adjust: 100%;
}

/* On a phone, a covered screen keeps its layout. Without one, a list measures each row as 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.splash {
  display: grid;
  flex: 1;
  gap: 20px;
  place-content: center;
  place-items: center;
  padding: 32px;
  background: #0c112e;
  color: #a9b0c9;
  font:
    15px/22px Inter-Regular,
    sans-serif;
  text-align: center;
}
