.simulator {
    display: flex;
    flex: 1;
    justify-content: center;
    min-width: 0;
    height: 100%;
    background: #121212;
    color-scheme: dark;
}
.phone {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    overflow: hidden;
}
.with-panel {
    align-items: center;
    gap: 24px;
}
.with-panel > * {
    flex: none;
    height: min(844px, 100%);
    border-radius: 24px;
}
.with-panel .phone {
    width: 390px;
}
.system {
    box-sizing: border-box;
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 16px;
    background: #2b3038;
    color: #e8eaed;
    font:
        14px/1.4 system-ui,
        sans-serif;
}
.system :is(label, li, form, div) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}
.system :is(h2, p, ol) {
    margin: 0;
    padding: 0;
}
.panel {
    width: 440px;
    overflow-y: auto;
}
.panel li {
    padding: 6px 0;
    border-top: 1px solid #444b55;
}
.dialog,
.notification {
    position: absolute;
    right: 16px;
    left: 16px;
    border: 1px solid #667080;
    border-radius: 16px;
}
.dialog {
    top: 35%;
    box-shadow: 0 0 0 100vh rgb(0 0 0 / 55%);
}
.dialog button {
    min-height: 44px;
}
.notification {
    top: 12px;
    flex-direction: row;
    justify-content: space-between;
}
.notification button {
    border: 0;
    background: none;
    font: inherit;
    text-align: left;
    cursor: pointer;
}
