html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  height: 100%;
  overflow: hidden;
  background: #fcfdff;
}
#root input,
#root textarea {
  outline: none;
}
#panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #dde4ef;
  }
  #root {
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 8px solid #080a0f;
    border-radius: 32px;
    box-shadow: 0 24px 60px rgb(10 26 47 / 25%);
  }
  #panel {
    display: block;
    width: 260px;
    font:
      14px/20px Inter-Regular,
      sans-serif;
    color: #080a0f;
  }
  #panel h2 {
    margin: 24px 0 8px;
    font:
      11px Inter-SemiBold,
      sans-serif;
    letter-spacing: 1.4px;
    text-transform: uppercase;
  }
  #panel p {
    margin: 0;
  }
  #panel button,
  #panel a {
    display: block;
    box-sizing: border-box;
    width: 100%;
    margin-bottom: 6px;
    padding: 8px 14px;
    border: 0;
    border-radius: 14px;
    background: #fff;
    color: inherit;
    font: inherit;
    text-align: left;
    text-decoration: none;
    cursor: pointer;
  }
  #panel small {
    display: block;
    color: #5d6673;
  }
}
