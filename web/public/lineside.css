@import url('css/base.css');
@import url('css/layout.css');
@import url('css/controls.css');
@import url('css/parts.css');
