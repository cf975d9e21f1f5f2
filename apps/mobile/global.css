@import 'tailwindcss' source(none);
@import 'uniwind';
/* Before HeroUI: in a browser, Uniwind applies only a theme's first rule to a scoped theme. */
@import '../../packages/ui/theme/colors.css';
@import 'heroui-native/styles';
@import '../../packages/ui/theme/scales.css';

@source './src';
@source '../../packages/ui';
