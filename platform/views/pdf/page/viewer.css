html {
  background: #e5eaf0;
  /* A scroll bar that came and went would change the width, and redraw for ever. */
  overflow-y: scroll;
}

body {
  margin: 0;
}

main {
  display: flow-root;
}

main > div {
  position: relative;
  /* Gaps grow with the pages, so that zooming can keep its place by proportion. */
  margin: 1%;
  background: white;
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
