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
/* A tap on a control would otherwise move the text selection, and a long one select its label. */
button,
[role='radio'],
[role='checkbox'],
[role='tab'] {
  user-select: none;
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
  /* A report's text becomes about 9 points, and two of its cards fit across A4. */
  #print-copy > article {
    zoom: 0.72;
  }
  /* A table's scroller would clip the rows that a page break pushes down. */
  #print-copy :has(> * > [role='table']) {
    overflow: visible;
  }
  #print-copy > * > *,
  #print-copy [role='row'] {
    break-inside: avoid;
  }
}
