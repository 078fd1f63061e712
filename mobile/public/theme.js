/* global document */
// Runs before the first paint, so that the empty page already has the chosen theme while the app loads.
const choice = JSON.parse(localStorage.getItem('theme'))?.state.choice;
if (choice === 'dark' || choice === 'light') document.documentElement.style.colorScheme = choice;
