html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #06424a;
  overflow: hidden;
  overscroll-behavior: none;
}
#root {
  display: flex;
}
#print-copy {
  display: none;
}

@page {
  margin: 15mm;
}

@media print {
  html,
  body {
    height: auto;
    overflow: visible;
    background: none;
  }
  body:has(> #print-copy) > :not(#print-copy) {
    display: none !important;
  }
  #print-copy {
    display: block;
    print-color-adjust: exact;
  }
  #print-copy > * > *,
  #print-copy [role='row'] {
    break-inside: avoid;
  }
}
