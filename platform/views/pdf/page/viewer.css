html {
  background: #e5eaf0;
  /* A scroll bar that came and went would change the width, and redraw for ever. */
  overflow-y: scroll;
}

body {
  margin: 0;
}

main {
  box-sizing: border-box;
  padding: 8px 8px 1px;
}

main > div {
  position: relative;
  margin-bottom: 8px;
  background: white;
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
