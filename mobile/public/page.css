html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

input[type='date'],
input[type='time'] {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}
