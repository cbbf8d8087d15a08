"""The development server and its stand-ins. Production code never imports this package."""
