source 'https://rubygems.org'

ruby '>= 2.6.10'

# Earlier versions cannot read the synchronized folders of the Xcode project.
gem 'cocoapods', '~> 1.16', '>= 1.16.2'
gem 'xcodeproj', '~> 1.27'

# The excluded versions break CocoaPods.
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'

# Ruby 3.4 removed these from the standard library.
gem 'bigdecimal'
gem 'logger'
gem 'benchmark'
gem 'mutex_m'
gem 'nkf'
