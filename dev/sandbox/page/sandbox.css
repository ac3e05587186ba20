:root {
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
  font-variant-ligatures: no-contextual;
  color: light-dark(#122039, #e8eefb);
  background: light-dark(#f3f6fc, #0a1428);
}
main {
  display: grid;
  gap: 16px;
  max-width: 480px;
  margin: 24px auto;
  padding: 0 8px;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font-size: 1.1rem;
}
form {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#ffffff, #121f38);
}
form div {
  display: flex;
  gap: 8px;
}
label {
  display: grid;
  gap: 4px;
}
label.switch {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
}
input:not([type='checkbox']),
select,
button {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  color: inherit;
  background: light-dark(#e6edf9, #1c2b49);
}
button {
  font-weight: 600;
  color: light-dark(#ffffff, #07152b);
  background: light-dark(#1559c9, #7dabff);
  cursor: pointer;
}
output:empty {
  display: none;
}
output.failed {
  color: light-dark(#b0202f, #ff6b78);
}
