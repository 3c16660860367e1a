body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 48px;
  margin: 0;
  padding: 16px;
  background: #eadfc6;
  color: #10282c;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
iframe {
  width: 360px;
  height: clamp(568px, 100vh - 56px, 760px);
  border: 12px solid #10282c;
  border-radius: 32px;
}
main {
  width: 440px;
}
h1 {
  margin-bottom: 0;
}
h2 {
  margin: 24px 0 8px;
  font-size: 18px;
}
a {
  color: #06424a;
}
dl,
label {
  display: grid;
  grid-template-columns: 130px 1fr;
  align-items: center;
  gap: 6px;
  margin: 6px 0;
}
dd {
  margin: 0;
  font-family: ui-monospace, monospace;
  user-select: all;
}
select {
  padding: 8px;
  border: 1px solid #6b8184;
  border-radius: 8px;
  background: white;
  font: inherit;
}
pre {
  padding: 12px;
  border-radius: 8px;
  background: white;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#mail:empty::before {
  content: 'Invitations and password resets appear here.';
}
