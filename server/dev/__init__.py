"""The development entry point. Nothing in `askolotl` imports this package."""
