/*
 * On a phone, a covered screen keeps its layout. The router's web build sets `display: none`,
 * which collapses virtualized lists and loses their scroll position.
 */
#root div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
